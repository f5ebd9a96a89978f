id: rovaniemi
name: Rovaniemi
nameKo: 로바니에미
localName: Rovaniemi
aliases: [산타마을, Lapland]
country: FI
area: northern
lat: 66.5025
lng: 25.729
timezone: Europe/Helsinki
rank: 114
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 9, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: arctic
palette: dusk
description:
  en: Santa keeps office hours on the Arctic Circle. Huskies, reindeer and auroras wait in the forest.
  ko: 북극권 경계선에서 산타를 만날 수 있어요. 눈 덮인 숲에서 허스키 썰매와 오로라를 즐겨요.
activities:
  - {en: Santa Claus Village, ko: 산타 마을}
  - {en: Husky sledding, ko: 허스키 썰매}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Ranua, nameKo: 라누아, lat: 65.944, lng: 26.466, travelMinutes: 70}
  - {name: Kemi, nameKo: 케미, lat: 65.736, lng: 24.564, travelMinutes: 85}
passInfo:
  mainStation: Rovaniemi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
