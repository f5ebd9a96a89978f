id: colmar
name: Colmar
nameKo: 콜마르
localName: Colmar
aliases: [꼴마르]
country: FR
area: western
lat: 48.0775
lng: 7.3582
timezone: Europe/Paris
rank: 41
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family, friends]
tastes: [villages, romance, food]
scene: canal
palette: spring
description:
  en: Pastel timbered houses and flower boxes line a small canal. Alsace's wine villages start next door.
  ko: 파스텔색 목조 가옥이 작은 운하를 따라 서 있어요. 알자스 와인 마을 여행이 여기서 시작돼요.
activities:
  - {en: Little Venice, ko: 쁘띠 베니스}
  - {en: Maison Pfister, ko: 메종 피스테르}
  - {en: Alsace wine, ko: 알자스 와인}
nearby:
  - {name: Riquewihr, nameKo: 리크위르, lat: 48.1667, lng: 7.2975, travelMinutes: 30}
  - {name: Eguisheim, nameKo: 에기스하임, lat: 48.0428, lng: 7.3061, travelMinutes: 15}
passInfo:
  mainStation: Colmar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
