import type {AreaFields, AreaSubscription} from '@/domain/alerts/areaSubscription';
import type {ApiClients} from '@/shared/api/apiClient';

export async function fetchAreas({api}: ApiClients): Promise<AreaSubscription[]> {
  return (await api.get('/areas')).data;
}

export async function saveArea(
  {api}: ApiClients,
  id: string,
  fields: AreaFields,
): Promise<AreaSubscription> {
  return (await api.put(`/areas/${id}`, fields)).data;
}

export async function deleteArea({api}: ApiClients, id: string): Promise<void> {
  await api.delete(`/areas/${id}`);
}
