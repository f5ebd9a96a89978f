id: valletta
name: Valletta
nameKo: 발레타
localName: Valletta
aliases: [Malta, 몰타]
country: MT
area: southern
lat: 35.8989
lng: 14.513
timezone: Europe/Malta
rank: 118
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, romance]
scene: harbour
palette: golden
description:
  en: The Knights built Malta's capital in honey-coloured stone. Its steep streets all end at the sea.
  ko: 기사단이 세운 벌꿀색 요새 도시예요. 알록달록한 발코니 골목 끝마다 바다가 보여요.
activities:
  - {en: St John's, ko: 성 요한 대성당}
  - {en: Barrakka Gardens, ko: 어퍼 바라카 정원}
  - {en: Harbour boat, ko: 항구 보트}
nearby:
  - {name: Mdina, nameKo: 임디나, lat: 35.886, lng: 14.403, travelMinutes: 35}
  - {name: Marsaxlokk, nameKo: 마샤슬록, lat: 35.8417, lng: 14.5447, travelMinutes: 35}
