id: riquewihr
name: Riquewihr
nameKo: 리크위르
localName: Riquewihr
aliases: [리크비르, 히크위르]
country: FR
area: western
lat: 48.1667
lng: 7.2975
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, food, romance]
scene: vineyard
palette: spring
description:
  en: Vines run right up to the walls of this 16th-century village. Every other door is a Riesling cellar.
  ko: 포도밭에 둘러싸인 16세기 모습 그대로의 마을이에요. 집집마다 리슬링을 맛볼 수 있어요.
activities:
  - {en: Main street, ko: 중심 거리}
  - {en: Riesling tasting, ko: 리슬링 시음}
nearby:
  - {name: Ribeauvillé, nameKo: 리보빌레, lat: 48.1951, lng: 7.3194, travelMinutes: 10}
  - {name: Kaysersberg, nameKo: 카이제르스베르, lat: 48.138, lng: 7.2638, travelMinutes: 15}
connections:
  - id: colmar-riquewihr-bus
    mode: bus
    operatorId: fluo
    calls: {colmar: 0, riquewihr: 30}
    fareEur: 4
    isApproximate: true
places:
  - id: dolder-tower
    name: Dolder Tower
    nameKo: 돌더 탑
    kind: landmark
    lat: 48.1672
    lng: 7.2953
    visitMinutes: 30
    description: {en: "The 1291 gate at the top of the main street", ko: "중심 거리 끝의 1291년 성문"}
  - id: chateau-de-saint-ulrich
    name: Château de Saint-Ulrich
    nameKo: 생튈리크성
    kind: castle
    lat: 48.20286
    lng: 7.30519
    visitMinutes: 120
    description: {en: "A walk up from Ribeauvillé to three ruins", ko: "리보빌레 뒷산의 성터"}
  - id: kaysersberg
    name: Kaysersberg
    nameKo: 카이제르스베르
    kind: district
    lat: 48.14028
    lng: 7.26222
    visitMinutes: 120
    description: {en: "Albert Schweitzer's riverside village", ko: "슈바이처가 태어난 강변 마을"}
  - id: haut-koenigsbourg
    name: Haut-Kœnigsbourg
    nameKo: 오쾨니스부르성
    kind: castle
    lat: 48.24944
    lng: 7.34417
    visitMinutes: 180
    isExcursion: true
    description: {en: "A restored fortress on a forest ridge", ko: "숲 능선 위에 복원한 요새"}
  - id: la-grappe-dor
    name: La Grappe d'Or
    kind: restaurant
    lat: 48.16665
    lng: 7.29884
    visitMinutes: 75
    description: {en: "Alsatian classics in a house of 1554", ko: "1554년 가옥에서 먹는 알자스 요리"}
  - id: rue-du-general-de-gaulle
    name: Rue du Général de Gaulle
    nameKo: 드골 거리
    kind: shoppingStreet
    lat: 48.1664
    lng: 7.2978
    visitMinutes: 45
    description: {en: "Wine cellars and a year-round Christmas shop", ko: "와인 가게와 크리스마스 상점"}
