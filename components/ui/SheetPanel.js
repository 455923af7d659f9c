import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../contexts/ServicesContext';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { DismissibleFrame, FormFrame } from './sheetFrames';
import { SheetCountContext } from './SheetHost';
import { Text } from './Text';
import { SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

export function SheetPanel({ title, isForm = false, onClose, children }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const insets = useSafeAreaInsets();
  const setSheetCount = use(SheetCountContext);
  const titleRef = useRef(null);
  const Frame = isForm ? FormFrame : DismissibleFrame;
  useBackButton(onClose);
  // A form leaves the focus to its text field.
  useAnnouncement(isForm ? title : null);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    // A flattened view would not receive VoiceOver's escape gesture.
    <View
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Frame
        topInset={insets.top + SPACING.sm}
        onOpen={() => screenReader.focusElement(titleRef.current)}
        onClose={onClose}
      >
        <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <Row justify="space-between">
            <Text ref={titleRef} accessible variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.screen } });
