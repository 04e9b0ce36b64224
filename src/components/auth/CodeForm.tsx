import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FormIntro } from '@/components/common/FormIntro';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Spinner } from '@/components/common/Spinner';
import { useRequestCode, useVerifyCode } from '@/hooks/auth';
import { useCountdown } from '@/hooks/useCountdown';
import { getErrorBody, getErrorCode, isTransientError } from '@/network/errors';
import { showToast } from '@/services/toasts';

import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  displayName?: string;
  /** Receives a correct code whose email has no account. */
  onAccountMissing: (code: string) => void;
}

export function CodeForm({ email, displayName, onAccountMissing }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);
  const lockout = useCountdown(0);
  const isLocked = lockout.remainingSeconds > 0;
  const canResend = resendDelay.remainingSeconds === 0;
  const canRetry = isTransientError(verifyCode.error) && code.length === CODE_LENGTH;
  const verificationError =
    getErrorCode(verifyCode.error) === 'email_locked' ? null : verifyCode.error;

  function handleVerificationError(error: Error, submittedCode: string): void {
    // The server has not checked the code, so it stays in the input for a retry.
    if (isTransientError(error)) {
      return;
    }
    const body = getErrorBody(error);
    setCode('');
    if (body?.code === 'email_locked') {
      lockout.restart(body.details?.retryAfterSeconds ?? 0);
    } else if (body?.code === 'account_not_found') {
      onAccountMissing(submittedCode);
    }
  }

  function submitCode(submittedCode: string): void {
    verifyCode.mutate(
      { email, code: submittedCode, displayName },
      { onError: (error) => handleVerificationError(error, submittedCode) },
    );
  }

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && !verifyCode.isPending) {
      submitCode(newCode);
    }
  }

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess() {
        setCode('');
        resendDelay.restart(RESEND_DELAY_SECONDS);
        showToast(t('auth.resent'));
      },
    });
  }

  return (
    <ScreenBody>
      <FormIntro
        illustration={<IconTile icon="mail-unread-outline" size="screen" />}
        title={t('auth.codeHeading')}
        message={t('auth.codeMessage', { email })}
      />
      <CodeInput
        value={code}
        hasError={isLocked || (verificationError !== null && code === '')}
        isEditable={!isLocked}
        onChange={handleCodeChange}
      />
      {verifyCode.isPending && <Spinner />}
      {isLocked && (
        <Notice
          icon="lock-closed"
          tone="danger"
          message={t('errors.email_locked', { count: Math.ceil(lockout.remainingSeconds / 60) })}
        />
      )}
      <ErrorNotice error={verificationError ?? requestCode.error} />
      {canRetry && <Button label={t('common.retry')} onPress={() => submitCode(code)} />}
      {!isLocked && canResend && (
        <Button
          label={t('auth.resend')}
          variant="text"
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
      )}
      {!isLocked && !canResend && (
        <AppText color="secondaryText" align="center">
          {t('auth.resendIn', { seconds: resendDelay.remainingSeconds })}
        </AppText>
      )}
    </ScreenBody>
  );
}
