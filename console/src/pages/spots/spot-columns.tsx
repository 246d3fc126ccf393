import { Cross, Store } from 'lucide-react';

import type { StaffSpotDetails, StaffSpotType } from '@/dtos';
import { TitleCell } from '@console/components/table/Cells';
import type { Column } from '@console/components/table/Table';
import { IconBadge } from '@console/components/ui/Pictures';
import { Hint } from '@console/components/ui/Text';
import { formatIdentifier } from '@console/utils/format';
import { createOptions } from '@console/utils/options';

const COORDINATE_DECIMALS = 4;

/** The kinds of spot that staff manage. */
export const SPOT_TYPE_OPTIONS = createOptions<StaffSpotType>(['pharmacy', 'shop']);

/** The columns that stored and imported spots share. */
export const spotColumns: Column<{ details: StaffSpotDetails }>[] = [
  {
    header: 'Spot',
    renderCell: ({ details }) => (
      <TitleCell
        title={details.name}
        subtitle={formatIdentifier(details.type)}
        leading={
          <span className="max-lg:hidden">
            <IconBadge
              icon={details.type === 'pharmacy' ? Cross : Store}
              tone={details.type === 'pharmacy' ? 'primary' : 'accent'}
            />
          </span>
        }
      />
    ),
  },
  {
    header: 'Address',
    className: 'w-1/4',
    renderCell: ({ details }) => (
      <>
        <p>{details.address}</p>
        <Hint>{details.city}</Hint>
      </>
    ),
  },
  {
    header: 'Coordinates',
    className: 'w-28 xl:w-40',
    renderCell: ({ details }) => (
      <Hint>
        {details.lat.toFixed(COORDINATE_DECIMALS)}, {details.lon.toFixed(COORDINATE_DECIMALS)}
      </Hint>
    ),
  },
];
