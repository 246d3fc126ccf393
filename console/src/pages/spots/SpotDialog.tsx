import { SPOT_LIMITS } from '@/constants/map';
import type { StaffSpotDetails } from '@/dtos';
import { SelectField } from '@console/components/form/ChoiceFields';
import { FieldRow } from '@console/components/form/Form';
import { FormDialog } from '@console/components/form/FormDialog';
import { TextField } from '@console/components/form/TextField';
import { api } from '@console/services/api';

import { SPOT_TYPE_OPTIONS } from './spot-columns';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

function parseDegrees(text: string): number {
  return Number(text.replace(',', '.').replace('°', ''));
}

function findDegreesError(text: string, maxDegrees: number): string | undefined {
  return /\d/.test(text) && Math.abs(parseDegrees(text)) <= maxDegrees
    ? undefined
    : `Use decimal degrees from -${maxDegrees} to ${maxDegrees}.`;
}

interface SpotDialogProps {
  id: string;
  details?: StaffSpotDetails;
  reasonReader?: string;
}

/** Creates a pharmacy or shop under `id`, or replaces the one with `details`. */
export function SpotDialog({ id, details, reasonReader }: SpotDialogProps) {
  const {
    type = 'pharmacy',
    name = '',
    city = '',
    address = '',
    description = '',
    lat = '',
    lon = '',
  } = details ?? {};
  return (
    <FormDialog
      isWide
      title={details ? `Edit ${name}` : 'New spot'}
      successMessage="Spot saved"
      reasonReader={reasonReader}
      defaultValues={{
        type,
        name,
        city,
        address,
        description,
        lat: String(lat),
        lon: String(lon),
        reason: '',
      }}
      mapFieldName={(serverName) => serverName.replace(/^details\./, '')}
      onSubmit={({ reason, ...values }) =>
        api.put('/staff/spots/{id}', {
          path: { id },
          body: {
            reason,
            details: { ...values, lat: parseDegrees(values.lat), lon: parseDegrees(values.lon) },
          },
        })
      }
    >
      {({ control }) => (
        <>
          <FieldRow>
            <TextField
              required
              control={control}
              name="name"
              label="Name"
              characterLimit={SPOT_LIMITS.name}
            />
            <SelectField control={control} name="type" label="Type" options={SPOT_TYPE_OPTIONS} />
          </FieldRow>
          <FieldRow>
            <TextField
              control={control}
              name="address"
              label="Address (optional)"
              characterLimit={SPOT_LIMITS.address}
            />
            <TextField
              control={control}
              name="city"
              label="City (optional)"
              characterLimit={SPOT_LIMITS.city}
            />
          </FieldRow>
          <FieldRow>
            <TextField
              required
              control={control}
              name="lat"
              label="Latitude"
              inputMode="decimal"
              hint="Such as 52.5200"
              findError={(text) => findDegreesError(text, MAX_LATITUDE)}
            />
            <TextField
              required
              control={control}
              name="lon"
              label="Longitude"
              inputMode="decimal"
              hint="Such as 13.4050"
              findError={(text) => findDegreesError(text, MAX_LONGITUDE)}
            />
          </FieldRow>
          <TextField
            control={control}
            name="description"
            label="Description (optional)"
            rows={3}
            characterLimit={SPOT_LIMITS.description}
          />
        </>
      )}
    </FormDialog>
  );
}
