import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { Column, Row } from '../layout/Stack';
import { Card, type SecondaryAction } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Below this width, in units of the text scale, the icon gives its space to the text. */
const MIN_WIDTH_FOR_ICON = 350;

interface RecordCardProps {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  titleLanguage?: Language;
  details: string[];
  /** An amount and a badge, or a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  secondaryAction?: SecondaryAction;
}

/** The list row of appraisals, transactions and customers. */
export function RecordCard({
  icon,
  iconTone,
  title,
  titleLanguage,
  details,
  trailing,
  onPress,
  secondaryAction,
}: RecordCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card onPress={onPress} secondaryAction={secondaryAction}>
      <Row gap="md">
        {width / fontScale >= MIN_WIDTH_FOR_ICON && <IconTile name={icon} tone={iconTone} />}
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" language={titleLanguage} numberOfLines={2}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ))}
        </Column>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '50%' } });
