id: mont-saint-michel
name: Mont-Saint-Michel
nameKo: 몽생미셸
localName: Le Mont-Saint-Michel
aliases: [몽쉘미쉘, 몽생미쉘, Mont St Michel]
country: FR
area: western
lat: 48.636
lng: -1.5114
timezone: Europe/Paris
rank: 43
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, villages]
scene: castle
palette: sunset
description:
  en: An abbey crowns a rock that spring tides cut off. Stay for the lights after the crowds leave.
  ko: 밀물이 들면 섬이 되는 바위산 위의 수도원이에요. 인파가 빠진 뒤의 야경이 가장 아름다워요.
activities:
  - {en: Abbey, ko: 수도원}
  - {en: Night view, ko: 야경}
  - {en: Bay walk, ko: 갯벌 걷기}
nearby:
  - {name: Saint-Malo, nameKo: 생말로, lat: 48.6493, lng: -2.0257, travelMinutes: 75}
  - {name: Cancale, nameKo: 캉칼, lat: 48.6766, lng: -1.8522, travelMinutes: 50}
passInfo:
  mainStation: Pontorson-Mont-Saint-Michel
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TGV to Rennes needs a reservation. The bus from Rennes or Pontorson is paid separately.
    ko: 렌까지 가는 TGV는 예약이 필요해요. 렌이나 퐁토르송에서 타는 버스는 요금을 따로 내요.
