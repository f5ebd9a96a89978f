id: naples
name: Naples
nameKo: 나폴리
localName: Napoli
aliases: [네이플스]
country: IT
area: southern
lat: 40.8467
lng: 14.2516
timezone: Europe/Rome
rank: 35
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: harbour
palette: golden
description:
  en: Loud, layered and the birthplace of pizza. Vesuvius, Pompeii and the islands lie across the bay.
  ko: 베수비오 화산을 마주한 활기찬 항구예요. 원조 마르게리타 피자는 꼭 맛보세요.
activities:
  - {en: Neapolitan pizza, ko: 나폴리 피자}
  - {en: Spaccanapoli, ko: 스파카나폴리}
  - {en: Archaeological Museum, ko: 고고학 박물관}
nearby:
  - {name: Pompeii, nameKo: 폼페이, lat: 40.749, lng: 14.495, travelMinutes: 40}
  - {name: Capri, nameKo: 카프리, lat: 40.5507, lng: 14.2429, travelMinutes: 50}
  - {name: Caserta, nameKo: 카세르타, lat: 41.0726, lng: 14.3323, travelMinutes: 45}
passInfo:
  mainStation: Napoli Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
