import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBarProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBar({ trailing, ...props }: SearchBarProps) {
  const { t } = useTranslation();

  return (
    <Input
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      trailing={
        <>
          {trailing}
          {props.value !== '' && (
            <IconButton
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )}
        </>
      }
    />
  );
}
