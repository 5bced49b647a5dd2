import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, sizes, spacing } from '../../../config/theme';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';

interface LanguageSheetProps {
  title: string;
  hint: string;
  value: Language;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (language: Language) => Promise<void>;
  onClose: () => void;
}

export function LanguageSheet({ title, hint, value, onSave, onClose }: LanguageSheetProps): ReactElement {
  const selection = useAction(async (language: Language) => {
    await onSave(language);
    onClose();
  }, 'inline');

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text variant="small" color="secondary">
        {hint}
      </Text>
      {selection.errorMessage && <Banner tone="error" message={selection.errorMessage} />}
      {LANGUAGES.map((language) => {
        const isSelected = language === value;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-label={LANGUAGE_NAMES[language]}
            aria-checked={isSelected}
            onPress={() => selection.run(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text variant="bodyStrong" color="title" language={language}>
              {LANGUAGE_NAMES[language]}
            </Text>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'link' : 'inputBorder'}
            />
          </Touchable>
        );
      })}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.title, backgroundColor: colors.primaryContainer },
});
