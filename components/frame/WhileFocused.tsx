export { Fragment as WhileOnTop } from 'react';
