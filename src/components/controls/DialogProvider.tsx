import {
  createContext,
  Fragment,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {PromptDialog, type PromptOptions} from './PromptDialog';

interface ConfirmOptions {
  /** Names the object, as in `Delete “Parcels”?`. */
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Asks whether unsaved input may be dropped. */
  confirmDiscard(): Promise<boolean>;
  /** Resolves to the trimmed text, or to null when cancelled. */
  prompt(options: PromptOptions): Promise<string | null>;
}

const DialogsContext = createContext<Dialogs | null>(null);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onFinish,
}: ConfirmOptions & {onFinish(confirmed: boolean): void}) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onFinish(false)}
      buttons={
        <>
          <Button
            grow
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onFinish(false)}
          />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onFinish(true)}
          />
        </>
      }
    />
  );
}

export function DialogProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [openDialogs, setOpenDialogs] = useState<{id: number; element: ReactNode}[]>([]);
  const lastId = useRef(0);

  const dialogs = useMemo<Dialogs>(() => {
    function openDialog<Result>(render: (finish: (result: Result) => void) => ReactNode) {
      return new Promise<Result>(resolve => {
        lastId.current += 1;
        const id = lastId.current;
        const element = render(result => {
          setOpenDialogs(current => current.filter(dialog => dialog.id !== id));
          resolve(result);
        });
        setOpenDialogs(current => [...current, {id, element}]);
      });
    }
    const requestConfirmation = (options: ConfirmOptions) =>
      openDialog<boolean>(finish => <ConfirmDialog {...options} onFinish={finish} />);
    return {
      confirm: requestConfirmation,
      confirmDiscard: () =>
        requestConfirmation({
          title: t('discardChanges.title'),
          message: t('discardChanges.message'),
          confirmLabel: t('discard'),
          cancelLabel: t('discardChanges.keep'),
          destructive: true,
        }),
      prompt: options =>
        openDialog<string | null>(finish => <PromptDialog {...options} onFinish={finish} />),
    };
  }, [t]);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {openDialogs.map(({id, element}) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) {
    throw new Error('useDialogs must be called inside DialogProvider');
  }
  return dialogs;
}
