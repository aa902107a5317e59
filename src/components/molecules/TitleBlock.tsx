import { preventUnitBreaks } from '../../utils/text';
import { AppText, type AppTextProps } from '../atoms/AppText';
import { Column } from '../atoms/Layout';

interface Props extends Pick<AppTextProps, 'variant' | 'role' | 'numberOfLines'> {
  title: string;
  caption?: string;
}

/** A title above its caption. It takes the free width of a Row. */
export function TitleBlock({ title, caption, ...titleProps }: Props) {
  return (
    <Column gap="xxs" isFlexible>
      <AppText variant="strong" {...titleProps}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {preventUnitBreaks(caption)}
        </AppText>
      ) : null}
    </Column>
  );
}
