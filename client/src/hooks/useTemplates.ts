import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type Template, templatesQuery } from "../api/catalog";
import { getRouteLegsQuery } from "../api/routes";
import type { Schemas } from "../api/types";

export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({ ...templatesQuery, select: (list) => list.templates });
}

export function useTemplateLegs(template: Template): UseQueryResult<Schemas["RouteLegs"]> {
  return useQuery(getRouteLegsQuery({ stops: template.stops }));
}

export function countTemplateNights(template: Template): number {
  return template.stops.reduce((total, stop) => total + stop.nights, 0);
}
