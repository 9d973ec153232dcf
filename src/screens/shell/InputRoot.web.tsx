// A browser needs neither library's root, so a launch loads neither them nor Reanimated.
export { Fragment as InputRoot } from 'react';
