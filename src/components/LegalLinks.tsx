import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useToast } from '../hooks/useToast';
import { selectServerConfig } from '../store/session/selectors';
import { loadServerConfig } from '../store/session/thunks';
import { Button } from './Button';
import { Row } from './Stack';

export function LegalLinks(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const config = useAppSelector(selectServerConfig);

  useEffect(() => {
    if (!config) {
      void dispatch(loadServerConfig());
    }
  }, [config, dispatch]);

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast('The page couldn’t be opened', 'error'));
  }

  return (
    config && (
      <Row gap="none" justify="center" wrap>
        <Button label="Terms of Use" variant="text" size="small" onPress={() => openLink(config.termsUrl)} />
        <Button
          label="Privacy Policy"
          variant="text"
          size="small"
          onPress={() => openLink(config.privacyUrl)}
        />
      </Row>
    )
  );
}
