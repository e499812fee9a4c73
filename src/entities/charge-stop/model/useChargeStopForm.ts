import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import type {Control} from 'react-hook-form';
import {findPartAtTime, guessChargeCurrency, guessChargeTime} from '@/domain/energy/chargeDefaults';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import type {ChargeSite} from '@/domain/energy/chargeSuggestions';
import {chargeStopFormSchema, type ChargeStopFormValues} from '@/domain/energy/energyForms';
import {parseDecimal} from '@/domain/forms/decimalField';
import type {Trip} from '@/domain/trips/trip';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {createId} from '@/shared/lib/createId';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';

export interface ChargeStopFormOptions {
  isOpen: boolean;
  /** The trips that the charge can belong to, in time order; its time selects one. */
  parts: readonly Trip[];
  /** The charge to edit. Without it the form adds one. */
  chargeStop?: ChargeStop;
  /** Prefills a new charge with a station and its tariff. */
  site?: ChargeSite | null;
  initialTime?: number;
  onClose: () => void;
}

interface ChargeStopForm {
  control: Control<ChargeStopFormValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  saveChargeStop: () => Promise<void>;
  deleteChargeStop: () => Promise<void>;
}

export function useChargeStopForm(options: ChargeStopFormOptions): ChargeStopForm {
  const {isOpen, parts, chargeStop, site, initialTime, onClose} = options;
  const {repositories, services} = useAppContainer();
  const {chargeStops} = repositories;
  const runSave = useSaveAction();
  const confirm = useConfirm();

  function getInitialValues(): Partial<ChargeStopFormValues> {
    if (chargeStop) {
      const {id, tripId, stationName, ...fields} = chargeStop;
      return {...fields, stationName: stationName ?? ''};
    }
    const at = initialTime ?? guessChargeTime(parts[0], services.clock.getTime());
    return {
      at,
      stationId: site?.stationId ?? null,
      stationName: site?.stationName ?? '',
      addedKwh: undefined,
      cost: null,
      currency:
        site?.tariff?.currency ??
        guessChargeCurrency(findPartAtTime(parts, at), chargeStops.list()),
      batteryBeforePct: null,
      batteryAfterPct: null,
    };
  }

  const form = useSheetForm(yupResolver(chargeStopFormSchema), isOpen, getInitialValues);
  const {control, formState, handleSubmit, setValue, watch} = form;
  const {isDirty, isSubmitting} = formState;
  const pricePerKwh = site?.tariff?.pricePerKwh ?? null;

  // The cost follows the energy at the station's price until the user types a cost.
  useEffect(() => {
    if (!isOpen || pricePerKwh === null) {
      return undefined;
    }
    let isCostTyped = false;
    const subscription = watch((values, {name, type}) => {
      isCostTyped ||= name === 'cost' && type === 'change';
      if (name === 'addedKwh' && !isCostTyped) {
        const addedKwh = parseDecimal(String(values.addedKwh ?? '')) ?? 0;
        setValue('cost', addedKwh > 0 ? Math.round(addedKwh * pricePerKwh * 100) / 100 : null);
      }
    });
    return subscription.unsubscribe;
  }, [isOpen, pricePerKwh, setValue, watch]);

  const saveChargeStop = handleSubmit(async values => {
    const fields = {
      ...values,
      tripId: findPartAtTime(parts, values.at).id,
      stationName: values.stationName || null,
      cost: values.cost ?? 0,
    };
    const write = chargeStop
      ? chargeStops.update(chargeStop.id, fields)
      : chargeStops.create({id: createId(), ...fields});
    if (await runSave(write)) {
      onClose();
    }
  });

  async function deleteChargeStop(): Promise<void> {
    const isConfirmed =
      chargeStop &&
      (await confirm({
        title: 'Delete this charge?',
        message: "Its energy and cost are taken out of the trip's figures.",
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed && (await runSave(chargeStops.remove(chargeStop.id)))) {
      onClose();
    }
  }

  return {control, isDirty, isSubmitting, saveChargeStop, deleteChargeStop};
}
