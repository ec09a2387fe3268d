import { Badge } from '@shared/components';

import { LEVELS } from './availability';

export const StockBadge = ({ level }) => <Badge {...LEVELS[level]} />;
