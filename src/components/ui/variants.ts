import { createTV } from 'tailwind-variants/config';

/** tailwind-variants with the radius tokens of global.css, so that `className` can override them. */
export const tv = createTV({
  twMergeConfig: { extend: { theme: { radius: ['field', 'tile', 'card', 'sheet'] } } },
});
