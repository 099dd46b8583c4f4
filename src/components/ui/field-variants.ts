import { tv } from './variants';

export const fieldVariants = tv({
  base: 'min-h-14.5 flex-row items-center rounded-field border border-transparent bg-fill',
  variants: {
    isFocused: { true: 'border-success' },
    isInvalid: { true: 'border-danger' },
    isDisabled: { true: 'opacity-60' },
  },
});
