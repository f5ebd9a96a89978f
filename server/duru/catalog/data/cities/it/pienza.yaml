id: pienza
name: Pienza
nameKo: 피엔차
localName: Pienza
aliases: [Val d'Orcia, 발도르차, 피엔자]
country: IT
area: southern
lat: 43.0765
lng: 11.679
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, nature, romance, food]
scene: vineyard
palette: spring
description:
  en: A pope rebuilt his village as an ideal Renaissance town. Its walls look over the cypresses of Val d'Orcia.
  ko: 사이프러스 길이 굽이치는 발도르차 평원의 마을이에요. 골목마다 페코리노 치즈 향이 나요.
activities:
  - {en: Val d'Orcia drive, ko: 발도르차 드라이브}
  - {en: Pecorino, ko: 페코리노 치즈}
nearby:
  - {name: Montepulciano, nameKo: 몬테풀차노, lat: 43.093, lng: 11.781, travelMinutes: 20}
  - {name: Montalcino, nameKo: 몬탈치노, lat: 43.054, lng: 11.4885, travelMinutes: 35}
places:
  - id: val-d-orcia
    name: Val d'Orcia
    nameKo: 발도르차
    kind: nature
    lat: 43.06667
    lng: 11.55
    visitMinutes: 240
    isExcursion: true
    description: {en: "Wheat hills and lines of cypress", ko: "밀밭 언덕과 사이프러스 길"}
  - id: palazzo-piccolomini
    name: Palazzo Piccolomini
    nameKo: 피콜로미니 궁전
    kind: palace
    lat: 43.07649
    lng: 11.67878
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "The pope's hanging garden and its view", ko: "평원이 보이는 교황의 정원"}
  - id: pienza-cathedral
    name: Pienza Cathedral
    nameKo: 피엔차 대성당
    localName: Duomo di Pienza
    kind: church
    lat: 43.07633
    lng: 11.67914
    visitMinutes: 25
    description: {en: "A bright hall church on the cliff edge", ko: "절벽 끝의 환한 성당"}
  - id: sant-antimo-abbey
    name: Sant'Antimo Abbey
    nameKo: 산탄티모 수도원
    kind: church
    lat: 42.99964
    lng: 11.51564
    visitMinutes: 60
    isExcursion: true
    description: {en: "Romanesque stone among Brunello vines", ko: "포도밭 속 로마네스크 수도원"}
  - id: corso-il-rossellino
    name: Corso il Rossellino
    nameKo: 로셀리노 거리
    kind: shoppingStreet
    lat: 43.0768
    lng: 11.6795
    visitMinutes: 45
    description: {en: "One pecorino shop after another", ko: "페코리노 치즈 가게가 이어지는 거리"}
