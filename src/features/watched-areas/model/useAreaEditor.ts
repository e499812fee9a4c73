import {yupResolver} from '@hookform/resolvers/yup';
import {usePreventRemove} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {
  areaFieldsSchema,
  type AreaCircle,
  type AreaFields,
  type AreaSubscription,
} from '@/domain/alerts/areaSubscription';
import type {LatLon} from '@/domain/geo/coordinates';
import {MAX_AREA_SUBSCRIPTIONS} from '@/domain/limits';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {createId} from '@/shared/lib/createId';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {DISCARD_CONFIRMATION, useConfirm} from '@/shared/ui/sheet/useConfirm';
import {deleteArea, saveArea} from '../api/areaApi';
import {AREAS_QUERY_KEY} from './useAreas';

const DEFAULT_RADIUS_KM = 10;
const ERROR_MESSAGES = {
  'area-limit': `You watch ${MAX_AREA_SUBSCRIPTIONS} areas already. Delete one to add another.`,
};

interface AreaEditor {
  control: Control<AreaFields>;
  /** Null until the circle has a centre. */
  circle: AreaCircle | null;
  radiusKm: number;
  setCenter: (center: LatLon) => void;
  setRadiusKm: (radiusKm: number) => void;
  save: () => void;
  remove: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** Edits `area`, or creates one around the user's position when it is undefined. */
export function useAreaEditor(area: AreaSubscription | undefined): AreaEditor {
  const container = useAppContainer();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const position = useUserPosition();
  const [id] = useState(() => area?.id ?? createId());
  const {control, formState, handleSubmit, setValue, watch} = useForm<AreaFields>({
    resolver: yupResolver(areaFieldsSchema),
    defaultValues: {
      name: area?.name ?? '',
      centerLat: area?.centerLat ?? position?.lat,
      centerLon: area?.centerLon ?? position?.lon,
      radiusKm: area?.radiusKm ?? DEFAULT_RADIUS_KM,
    },
  });
  const [centerLat, centerLon, radiusKm] = watch(['centerLat', 'centerLon', 'radiusKm']);

  const {mutate, isPending, isSuccess, error} = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess: () => queryClient.invalidateQueries({queryKey: AREAS_QUERY_KEY}),
    gcTime: 0,
  });

  usePreventRemove(formState.isDirty && !isSuccess, async ({data}) => {
    if (await confirm(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
  // Leaves only after a render, in which `usePreventRemove` learns that nothing is unsaved.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this area?',
      message: "We'll stop telling you about new stations in it.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(() => deleteArea(container, id));
    }
  }

  const changeOptions = {shouldDirty: true, shouldValidate: true};
  return {
    control,
    circle: centerLat === undefined ? null : {centerLat, centerLon, radiusKm},
    radiusKm,
    setCenter({lat, lon}) {
      setValue('centerLat', lat, changeOptions);
      setValue('centerLon', lon, changeOptions);
    },
    setRadiusKm: value => setValue('radiusKm', value, changeOptions),
    save: handleSubmit(fields => mutate(() => saveArea(container, id, fields))),
    remove,
    isPending,
    errorMessage: error
      ? describeApiError(error, ERROR_MESSAGES)
      : (formState.errors.centerLat?.message ?? null),
  };
}
