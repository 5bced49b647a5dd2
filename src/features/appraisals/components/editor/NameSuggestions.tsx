import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, radius, sizes, spacing } from '../../../../config/theme';
import { CATEGORY_ICONS } from '../../../../constants/categoryIcons';
import { useLanguage } from '../../../../hooks/useLanguage';
import { formatYen } from '../../../../utils/formatYen';
import { useEditorActions } from '../../hooks/useEditor';
import { useItemSuggestions } from '../../hooks/useItemHistory';
import type { LineDraft } from '../../rules/appraisalDraft';

/** A sibling of the name input, so that loading results never renders the input or ends a composition. */
export function NameSuggestions({ line }: { line: LineDraft }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { applySuggestion } = useEditorActions();
  const suggestions = useItemSuggestions(line.values.name);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.list}>
      {suggestions.map((suggestion) => {
        const price = formatYen(suggestion.unitPrice, language);
        return (
          <Touchable
            key={suggestion.name}
            aria-label={t('editor.useSuggestion', { name: suggestion.name, price })}
            onPress={() => {
              Keyboard.dismiss();
              applySuggestion(line.key, suggestion);
            }}
            style={styles.row}
          >
            <Icon name={CATEGORY_ICONS[suggestion.category]} size={18} color="link" />
            <Text numberOfLines={2} style={styles.name}>
              {suggestion.name}
            </Text>
            <Text variant="label" color="muted">
              {price}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.control, backgroundColor: colors.background },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
});
