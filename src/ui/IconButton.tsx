import { Icon, type IconGlyph } from './Icon';
import { SquareButton, type SquareButtonProps } from './SquareButton';

interface IconButtonProps extends Omit<SquareButtonProps, 'children'> {
  icon: IconGlyph;
}

export function IconButton({ icon, ...buttonProps }: IconButtonProps) {
  return (
    <SquareButton {...buttonProps}>
      <Icon glyph={icon} color={buttonProps.isDisabled ? 'outline' : 'textPrimary'} />
    </SquareButton>
  );
}
