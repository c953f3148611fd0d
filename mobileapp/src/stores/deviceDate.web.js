import { localDate } from '@coachplan/domain';

export const deviceDate = () => localDate(new Date());
