id: biarritz
name: Biarritz
nameKo: 비아리츠
localName: Biarritz
country: FR
area: western
lat: 43.4832
lng: -1.5586
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, food, romance]
scene: beach
palette: sunset
description:
  en: An empress's resort became France's surf capital. Basque kitchens take over at sunset.
  ko: 황후의 휴양지가 서핑의 성지가 됐어요. 해가 지면 바스크 요리를 맛보러 가요.
activities:
  - {en: Surfing, ko: 서핑}
  - {en: Virgin's Rock, ko: 성모 바위}
  - {en: Market tapas, ko: 시장 타파스}
nearby:
  - {name: Bayonne, nameKo: 바욘, lat: 43.4915, lng: -1.4755, travelMinutes: 20}
  - {name: Saint-Jean-de-Luz, nameKo: 생장드뤼즈, lat: 43.388, lng: -1.663, travelMinutes: 25}
passInfo:
  mainStation: Biarritz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
