import { useTranslation } from 'react-i18next';
import { useImport } from '../../hooks/useImport';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button, JobCard, SectionCard, Text } from '../common';
import ImportOutcome from './ImportOutcome';
import ImportPreview from './ImportPreview';
import QuestionsForm from './QuestionsForm';
import SourceList from './SourceList';

const ImportSection = () => {
  const { t } = useTranslation('translation', { keyPrefix: 'imports' });
  const { state, fileNames, isActive, progress, ...actions } = useImport();
  const filesLabel = t('files', {
    count: fileNames.length,
    fileName: fileNames[0],
  });

  useLeaveGuard(isActive, {
    title: t('leave.title'),
    message: t('leave.message'),
    confirmLabel: t('leave.confirm'),
    cancelLabel: t('leave.cancel'),
    danger: true,
  });

  function renderStep() {
    switch (state.step) {
      case 'running':
        return (
          <>
            <JobCard
              label={t(`working.${state.task}`)}
              progress={progress}
              onCancel={actions.cancel}
            />
            <Text variant="label" color="muted" center>
              {t('keepOpen')}
            </Text>
          </>
        );
      case 'asking':
        return (
          <QuestionsForm
            inspection={state.inspection}
            filesLabel={filesLabel}
            onSubmit={answers =>
              actions.submitAnswers(state.inspection, answers)
            }
            onCancel={actions.dismiss}
          />
        );
      case 'previewing':
        return (
          <ImportPreview
            preview={state.prepared.preview}
            filesLabel={filesLabel}
            onConfirm={() => actions.saveImport(state.prepared)}
            onCancel={actions.dismiss}
          />
        );
      default:
        return (
          <>
            <ImportOutcome state={state} />
            <SourceList />
            <Button
              variant="outline"
              icon="folder-open"
              label={t('start')}
              busy={state.step === 'picking'}
              onPress={actions.pickFiles}
            />
          </>
        );
    }
  }

  return (
    <SectionCard title={t('title')} padded>
      {renderStep()}
    </SectionCard>
  );
};

export default ImportSection;
