import { storedFixSchema } from '../../core/location/phoneFix';
import type { FixRepository } from '../../domain/repositories';
import type { JsonItem } from './jsonItem';

export function createFixRepository(item: JsonItem): FixRepository {
  return {
    getFix: async () => storedFixSchema.safeParse(await item.readValue()).data ?? null,
    async saveFix(fix) {
      await item.updateValue(() => storedFixSchema.parse(fix));
    },
    deleteFix: () => item.deleteValue(),
  };
}
