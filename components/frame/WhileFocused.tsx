export { Fragment as WhileFocused } from 'react';
