import { DateBar } from '../../components/DateBar.js';
import { IntakeReminder } from '../../components/IntakeReminder.js';
import { NotHereYet, PlanGate } from '../../components/PlanGate.js';
import { Screen } from '../../components/Screen.js';
import { Unhurried } from '../../components/Unhurried.js';
import { useViewedDay } from '../../hooks/useViewedDay.js';
import { DayMeals } from './DayMeals.js';
import { PlanUpdateNotice } from './PlanUpdateNotice.js';
import { WeekStrip } from './WeekStrip.js';

function ViewedDay() {
  const { date, today, day, history } = useViewedDay();
  const header = (
    <DateBar date={date} today={today}>
      <WeekStrip date={date} history={history} />
    </DateBar>
  );
  return (
    <Screen header={header}>
      <Unhurried>
        <PlanUpdateNotice />
      </Unhurried>
      <IntakeReminder />
      {day ? (
        <DayMeals
          day={day}
          plan={history.planOf(day.version)}
          today={today}
          waitingKeys={history.waitingKeys}
        />
      ) : (
        <NotHereYet what="This day" />
      )}
    </Screen>
  );
}

export function TodayScreen() {
  return (
    <PlanGate title="Today">
      <ViewedDay />
    </PlanGate>
  );
}
