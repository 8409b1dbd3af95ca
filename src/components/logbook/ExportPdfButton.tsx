import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { useHasPro } from '../../hooks/useHasPro';
import { useIsFirstSync } from '../../hooks/useIsFirstSync';
import { useToast } from '../../hooks/useToast';
import { exportLogbookPdf } from '../../store/logbook/thunks';
import { Button } from '../Button';

interface ExportPdfButtonProps {
  propertyId: string;
  month: string;
  style?: StyleProp<ViewStyle>;
}

export function ExportPdfButton({ propertyId, month, style }: ExportPdfButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const getNow = useCorrectedClock();
  const hasPro = useHasPro(propertyId);
  // Until the first sync ends, the PDF would report tested days as missed.
  const isFirstSync = useIsFirstSync(propertyId);
  const exportAction = useAsyncAction(() =>
    dispatch(exportLogbookPdf({ propertyId, month, now: getNow() })).catch(() =>
      showToast('Couldn’t export the PDF. Check your phone’s free space and try again.', 'error'),
    ),
  );
  return (
    <Button
      label="Export PDF"
      icon={hasPro ? Share : Lock}
      isLoading={exportAction.isRunning}
      isDisabled={isFirstSync}
      onPress={hasPro ? exportAction.run : () => navigation.navigate('Upgrade', { reason: 'pdf' })}
      style={style}
    />
  );
}
