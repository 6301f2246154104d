#!/bin/sh
# Draws the sample video with ffmpeg: a minute of growth rings being laid down, over a bar that shows the time.
set -e
cd "$(dirname "$0")"
reach='hypot(X-240,Y-128)'
ring="clip(2.2-abs(mod($reach,10)-5),0,1)*(0.25+0.75*gt(T/7.5+4,floor($reach/10)+(atan2(Y-128,X-240)+PI)/(2*PI)))*lt($reach,120)"
ink="max($ring,gt(Y,264)*lt(X,T*8))"
ffmpeg -y -loglevel error -f lavfi -i "color=black:s=480x270:r=6:d=60,format=gbrp,geq=r='20*$ink':g='184*$ink':b='166*$ink'" \
  -pix_fmt yuv420p -c:v libx264 -crf 34 -g 90 -movflags +faststart -bitexact rings.mp4
ffmpeg -y -loglevel error -i rings.mp4 -c:v libvpx-vp9 -crf 52 -b:v 0 -g 90 -cpu-used 5 -bitexact rings.webm
