import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useAtom, useAtomValue } from "jotai";
import { compareEurailPasses, type EurailComparison } from "../api/quotes";
import {
  DEFAULT_EURAIL_CHOICES,
  type EurailChoices,
  eurailChoicesAtom,
} from "../state/eurailChoices";
import { userIdAtom } from "../state/session";
import type { Trip } from "../sync";
import { usePackGate } from "./usePacks";

type Eurail = {
  choices: EurailChoices;
  changeChoices: (changes: Partial<EurailChoices>) => void;
  query: UseQueryResult<EurailComparison>;
};

/** The calculator's choices, which stay on the phone, and the server's verdict on them. */
export function useEurail(trip: Trip): Eurail {
  const userId = useAtomValue(userIdAtom);
  const [getChoices, setChoices] = useAtom(eurailChoicesAtom);
  const choices = getChoices(trip.id) ?? DEFAULT_EURAIL_CHOICES;
  const { correctedFares, ...request } = choices;
  const body = { ...request, correctedFaresKrw: correctedFares[choices.travelClass] };
  const query = useQuery({
    queryKey: ["eurail", userId, trip.id, trip.version, body],
    queryFn: () => compareEurailPasses(trip.id, body),
    enabled: usePackGate("eurail").isUnlocked,
    placeholderData: keepPreviousData,
  });
  return {
    choices,
    changeChoices: (changes) => void setChoices(trip.id, { ...choices, ...changes }),
    query,
  };
}
