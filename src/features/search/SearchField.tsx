import { Search, X } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Glyph, IconButton, Sheetlet, TextBox } from '@/components/ui';

interface SearchFieldProps {
  value: string;
  autoFocus?: boolean;
  className?: string;
  onChange(text: string): void;
}

export function SearchField({ value, autoFocus, className, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View className={className}>
      <Sheetlet className="justify-center">
        <TextBox
          ref={input}
          role="searchbox"
          label={t('library.search')}
          placeholder={t('library.search')}
          value={value}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="min-h-12 w-full rounded-card px-11"
          onChangeText={onChange}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && clear()}
        />
        <View pointerEvents="none" className="absolute start-4">
          <Glyph icon={Search} size={18} tone="soft" />
        </View>
        {value !== '' && (
          <IconButton
            icon={X}
            tone="soft"
            label={t('library.clearSearch')}
            className="absolute end-0.5"
            onPress={clear}
          />
        )}
      </Sheetlet>
    </View>
  );
}
