import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type Template, templatesQuery } from "../api/catalog";

export function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({ ...templatesQuery, select: (list) => list.templates });
}

export function countTemplateNights(template: Template): number {
  return template.stops.reduce((total, stop) => total + stop.nights, 0);
}
