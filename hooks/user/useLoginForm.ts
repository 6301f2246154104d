import { useFormik } from 'formik';
import { cleanEmail, loginErrors, type LoginEntry, type LoginErrors } from '@/core/user/loginEntry';
import { sendPasswordReset, signIn } from '@/lib/user/auth';
import { NameRejectedError, signUp } from '@/stores/user/session';
import { languageOf, useSettings } from '@/stores/user/settings';
import { useAsyncAction } from '../common/useAsyncAction';
import { useTranslation } from '../common/useTranslation';

export interface LoginForm {
  entry: LoginEntry;
  errorOf: (field: keyof LoginErrors) => string | undefined;
  /** Why the server refused, or that it was not reached. */
  error: string | undefined;
  isResetSent: boolean;
  isBusy: boolean;
  change: (typed: Partial<LoginEntry>) => void;
  switchTo: (purpose: LoginEntry['purpose']) => void;
  submit: () => void;
}

const BLANK: LoginEntry = { purpose: 'signIn', name: '', email: '', password: '', acceptsTerms: false };

function send({ purpose, name, email, password }: LoginEntry): Promise<void> {
  const login = { email: cleanEmail(email), password };
  if (purpose === 'reset') return sendPasswordReset(login.email, languageOf(useSettings.getState()));
  return purpose === 'signUp' ? signUp(login, name.trim()) : signIn(login);
}

export function useLoginForm(): LoginForm {
  const { t } = useTranslation();
  const request = useAsyncAction((entry: LoginEntry) => send(entry).then(() => entry.purpose), { showsError: true });
  const formik = useFormik({
    initialValues: BLANK,
    validate: loginErrors,
    onSubmit: (entry) => request.run(entry),
  });
  const entry = formik.values;
  const rejectedName = request.error instanceof NameRejectedError ? request.error.displayName : null;
  return {
    entry,
    errorOf(field) {
      if (field === 'name' && entry.name.trim() === rejectedName) return request.errorText;
      const error = loginErrors(entry)[field];
      return error && formik.submitCount > 0 ? t(`error.${error}`) : undefined;
    },
    error: rejectedName === null ? request.errorText : undefined,
    isResetSent: request.result === 'reset',
    isBusy: request.isBusy,
    change: (typed) => void formik.setValues((before) => ({ ...before, ...typed }), false),
    switchTo(purpose) {
      request.reset();
      formik.resetForm({ values: { ...entry, purpose } });
    },
    submit: () => void formik.submitForm(),
  };
}
