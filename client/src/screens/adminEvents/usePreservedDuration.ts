import type { EventInput } from '@bellpack/domain/events/eventInput';
import { shiftEventEnd } from '@bellpack/domain/events/shiftEventEnd';
import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

/** Moves the event's end whenever its start moves. */
export function usePreservedDuration({ control, setValue }: UseFormReturn<EventInput>): void {
  const [startsOn, start, endsOn, end] = useWatch({ control, name: ['startsOn', 'start', 'endsOn', 'end'] });
  const previousTimingRef = useRef({ startsOn, start, endsOn, end });

  useEffect(() => {
    const previousTiming = previousTimingRef.current;
    previousTimingRef.current = { startsOn, start, endsOn, end };
    if (previousTiming.startsOn === startsOn && previousTiming.start === start) return;
    const newEnd = shiftEventEnd(previousTiming, { date: startsOn, time: start });
    setValue('endsOn', newEnd.date, { shouldValidate: true });
    setValue('end', newEnd.time, { shouldValidate: true });
  }, [startsOn, start, endsOn, end, setValue]);
}
