import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FirstSyncNotice } from '../../components/FirstSyncNotice';
import { ExportPdfButton } from '../../components/logbook/ExportPdfButton';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePlatform } from '../../hooks/usePlatform';
import { selectProperty } from '../../store/records/selectors';
import { formatMonth } from '../../utils/time/formatTime';
import type { RootScreenProps } from '../navigation/routes';
import { useLogbookHtml } from './useLogbookHtml';

export function LogbookPreviewScreen({ route }: RootScreenProps<'LogbookPreview'>): ReactElement {
  const { propertyId, month } = route.params;
  const { HtmlViewer } = usePlatform();
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const { html, hasFailed, retry } = useLogbookHtml(propertyId, month);

  if (!property) {
    return <UnavailableScreen recordName="property" />;
  }
  const footer = (
    <>
      <FirstSyncNotice propertyId={propertyId} />
      <Text variant="caption" color="textMuted" align="center">
        Pinch to zoom
      </Text>
      <ExportPdfButton propertyId={propertyId} month={month} />
    </>
  );
  return (
    <Screen
      title={formatMonth(month)}
      subtitle={property.name}
      footer={html !== null && footer}
      isScrollable={html === null}
    >
      {hasFailed && <ReadErrorState onRetry={retry} />}
      {!hasFailed && html === null && <Skeleton cardCount={2} cardHeight={260} />}
      {html !== null && (
        <View style={styles.viewer}>
          <HtmlViewer html={html} accessibilityLabel={`Logbook for ${formatMonth(month)}`} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
