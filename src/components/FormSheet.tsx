import {
  FormikProvider,
  useFormik,
  type FormikConfig,
  type FormikValues,
} from 'formik';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useConfirmDiscard} from '../hooks/useConfirmDiscard';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface FormSheetProps<Values extends FormikValues> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate' | 'validationSchema'
> {
  title: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Returning false keeps the sheet open. */
  onSubmit(values: Values): boolean | Promise<boolean>;
  /** The sheet is off screen, and the caller should unmount it. */
  onFinished(): void;
  children: ReactNode;
}

/** A Formik form in a sheet that opens on mount, and asks before discarding input. */
export function FormSheet<Values extends FormikValues>({
  title,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onFinished,
  children,
  ...formConfig
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(true);
  const isSubmittedRef = useRef(false);
  const form = useFormik<Values>({
    ...formConfig,
    onSubmit: async values => {
      if (await onSubmit(values)) {
        isSubmittedRef.current = true;
        setIsOpen(false);
      }
    },
  });

  async function handleDismissed(): Promise<void> {
    const canFinish =
      isSubmittedRef.current ||
      form.isSubmitting ||
      !form.dirty ||
      (await confirmDiscard());
    if (canFinish) {
      onFinished();
    } else {
      setIsOpen(true);
    }
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDismissed={handleDismissed}
        footer={
          <Button
            label={submitLabel}
            isBusy={form.isSubmitting}
            disabled={isSubmitDisabled || !isOpen}
            onPress={form.submitForm}
          />
        }>
        {children}
      </Sheet>
    </FormikProvider>
  );
}
