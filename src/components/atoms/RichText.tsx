import { AppText, type AppTextProps } from './AppText';

export interface RichTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'numberOfLines'> {
  text: string;
}

/** Text that a teacher wrote: a question, an option or an explanation. */
export function RichText({ text, ...props }: RichTextProps) {
  return text ? <AppText {...props}>{text}</AppText> : null;
}
