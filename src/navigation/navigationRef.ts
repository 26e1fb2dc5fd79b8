import {createNavigationContainerRef} from '@react-navigation/native';
import type {RouteParameters} from './routes';

/** For navigating from outside a component. */
export const navigationRef = createNavigationContainerRef<RouteParameters>();
