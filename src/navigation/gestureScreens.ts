// The screens that need the gesture and animation libraries, which are half of the web bundle.
// They share one file because Metro loads code that two chunks share at start.
export { PhotoViewer } from '@/screens/photos/PhotoViewer';
export { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
