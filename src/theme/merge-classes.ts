import { extendTailwindMerge } from 'tailwind-merge';

import { fontFamilies, radii, typeScale } from './tokens';

/** Joins class names, ignoring falsy values; of two conflicting classes the later one wins. */
export const mergeClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [], 'font-family': [{ font: Object.keys(fontFamilies) }] } },
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
});
