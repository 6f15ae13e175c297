// A phone holds the whole bundle as bytecode, and inline requires put off the rest.
export { PhotoViewer, RoutinesScreen } from './gestureScreens';
