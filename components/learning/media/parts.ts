// Everything that needs the video and Markdown libraries.
export { Markdown } from './Markdown';
export { Player } from './Player';
