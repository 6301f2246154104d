// Everything that needs the gesture and animation libraries, which are a third of the app's code.
export { ImageViewer } from '../community/images/ImageViewer';
export { FundPicker } from '../funds/FundPicker';
export { ManagerPicker } from '../funds/managers/ManagerPicker';
export { ShareSheet } from '../share/ShareSheet';
export { Sheet } from '../ui/Sheet';
