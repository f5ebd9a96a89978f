id: selcuk
name: Selçuk
nameKo: 셀추크
localName: Selçuk
aliases: [셀축, 에페소, 에페수스, 에베소, Ephesus]
country: TR
area: southern
lat: 37.9508
lng: 27.3689
timezone: Europe/Istanbul
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: golden
description:
  en: Marble streets lead to the library of ancient Ephesus. Storks nest on the aqueduct in town.
  ko: 대리석 길 끝에 고대 에페소의 도서관이 서 있어요. 마을 수도교 위엔 황새가 둥지를 틀어요.
activities:
  - {en: Ephesus, ko: 에페소 유적}
  - {en: Şirince, ko: 쉬린제 마을}
  - {en: Mary's House, ko: 성모 마리아의 집}
nearby:
  - {name: Şirince, nameKo: 쉬린제, lat: 37.9425, lng: 27.4328, travelMinutes: 20}
  - {name: Kuşadası, nameKo: 쿠샤다스, lat: 37.8601, lng: 27.2571, travelMinutes: 30}
