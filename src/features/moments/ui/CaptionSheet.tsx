import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import type {Moment} from '@/domain/moments/moment';
import {momentFormSchemas} from '@/domain/trips/tripForms';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Sheet} from '@/shared/ui/sheet/Sheet';

interface CaptionSheetProps {
  isOpen: boolean;
  title: string;
  kind: Moment['kind'];
  initialCaption?: string;
  /** The sheet closes when this resolves with true. */
  onSave: (caption: string) => Promise<boolean>;
  onClose: () => void;
}

const FIELDS = {
  photo: {label: 'Caption', placeholder: "What's in this photo?", multiline: true},
  note: {label: 'Note', placeholder: 'What do you want to remember?', multiline: true},
  place: {label: 'Name', placeholder: 'A café, a summit, a view', multiline: false},
};

/** Edits a photo's caption, a note's text or a place's name. */
export function CaptionSheet(props: CaptionSheetProps): ReactElement {
  const {isOpen, title, kind, initialCaption = '', onSave, onClose} = props;
  const {control, handleSubmit, formState} = useSheetForm(
    yupResolver(momentFormSchemas[kind]),
    isOpen,
    () => ({
      caption: initialCaption,
    }),
  );
  const saveCaption = handleSubmit(async ({caption}) => {
    if (await onSave(caption)) {
      onClose();
    }
  });
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={saveCaption} />}>
      <FormField control={control} name="caption" {...FIELDS[kind]} />
    </Sheet>
  );
}
