import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../config/theme';
import { useServices } from '../../../providers/RuntimeContext';
import type { PrintableDocument } from '../rules/renderDocument';

interface DocumentPreviewProps {
  document: PrintableDocument;
  accessibilityLabel: string;
}

/** Fills the remaining space with the document's pages, which scroll and zoom. */
export function DocumentPreview({ document, accessibilityLabel }: DocumentPreviewProps): ReactElement {
  const { HtmlViewer } = useServices().views;
  return (
    <View style={styles.preview}>
      <HtmlViewer html={document.html} accessibilityLabel={accessibilityLabel} />
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: colors.border } });
