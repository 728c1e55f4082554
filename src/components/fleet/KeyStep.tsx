import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useErrorText } from '../../hooks/useErrorText';
import { useFleet } from '../../hooks/useFleet';
import { useKeys } from '../../hooks/useKeys';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { KEY_FILE_NAME, keyFileAddress } from '../../utils/fleetSetup';
import { Banner, Button, Row, Text, Tile } from '../common';

const KeyStep = ({ domain }: { domain: string }) => {
  const { t } = useTranslation();
  const { files, copyText } = useServices().device;
  const { registered, registerError, register } = useFleet();
  const publicKey = useKeys(state => state.fleetPublicKey);
  const errorText = useErrorText();
  const toast = useToast();

  const share = useAction(async () => {
    const file = await files.create(KEY_FILE_NAME);
    await file.append(await publicKey());
    await file.share('application/x-pem-file');
  });
  const copy = useAction(async () => {
    copyText(await publicKey());
    toast.success(t('common.copied'));
  });
  const registerDomain = useAction(async () => {
    if (await register()) {
      toast.success(t('fleet.key.done'));
    }
  });

  return (
    <>
      <Text color="muted">
        {t(registered ? 'fleet.key.keep' : 'fleet.key.help')}
      </Text>
      <Tile>
        <Text variant="pill" selectable>
          {keyFileAddress(domain)}
        </Text>
      </Tile>
      <Row wrap>
        <Button
          variant="outline"
          size="small"
          icon="share-nodes"
          label={t('fleet.key.share')}
          onPress={share.run}
          busy={share.busy}
        />
        <Button
          variant="outline"
          size="small"
          icon="copy"
          label={t('fleet.key.copyKey')}
          onPress={copy.run}
        />
        {registered && (
          <Button
            variant="outline"
            size="small"
            icon="arrows-rotate"
            label={t('fleet.key.registerAgain')}
            onPress={registerDomain.run}
            busy={registerDomain.busy}
          />
        )}
      </Row>
      {!registered && <Text color="muted">{t('fleet.key.registerHelp')}</Text>}
      {!!registerError && (
        <Banner
          tone="danger"
          title={t('fleet.key.failed')}
          message={errorText(registerError)}
        />
      )}
      {!registered && (
        <Button
          label={t('fleet.key.register')}
          onPress={registerDomain.run}
          busy={registerDomain.busy}
        />
      )}
    </>
  );
};

export default KeyStep;
