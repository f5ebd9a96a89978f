id: durnstein
name: Dürnstein
nameKo: 뒤른슈타인
localName: Dürnstein
aliases: [Duernstein, 바하우, Wachau]
country: AT
area: central
lat: 48.3953
lng: 15.5203
timezone: Europe/Vienna
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, romance, food]
scene: vineyard
palette: spring
description:
  en: A blue church tower marks this apricot village on the Danube. Richard the Lionheart was held in the ruin above.
  ko: 하늘색 종탑이 서 있는 도나우강의 살구 마을이에요. 언덕 위 폐허엔 사자왕 리처드가 갇혔어요.
activities:
  - {en: Castle ruin, ko: 고성 전망}
  - {en: Blue tower, ko: 하늘색 종탑}
nearby:
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 15}
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 50}
places:
  - id: durnstein-castle
    name: Dürnstein Castle
    nameKo: 뒤른슈타인 성터
    kind: ruins
    lat: 48.3978
    lng: 15.5219
    visitMinutes: 75
    description: {en: "A steep half hour to the Lionheart's prison", ko: "사자왕이 갇혔던 언덕 위 성터"}
  - id: durnstein-abbey
    name: Dürnstein Abbey
    nameKo: 뒤른슈타인 수도원
    localName: Stift Dürnstein
    kind: church
    lat: 48.39534
    lng: 15.51939
    visitMinutes: 45
    description: {en: "The blue tower and a river terrace", ko: "하늘색 종탑과 강변 테라스"}
  - id: wachau-valley
    name: Wachau Valley
    nameKo: 바하우 계곡
    kind: nature
    lat: 48.36444
    lng: 15.43417
    visitMinutes: 180
    isExcursion: true
    description: {en: "Cycle between wine villages on the Danube", ko: "자전거로 도는 강변 와인 마을"}
  - id: hinterhaus-castle
    name: Hinterhaus Castle
    nameKo: 힌터하우스 성터
    kind: ruins
    lat: 48.3586
    lng: 15.407
    visitMinutes: 90
    isExcursion: true
    description: {en: "A ruin above the vineyards of Spitz", ko: "슈피츠 포도밭 위의 성터"}
  - id: hauptstrasse
    name: Hauptstraße
    nameKo: 하우프트 거리
    kind: shoppingStreet
    lat: 48.3955
    lng: 15.5205
    visitMinutes: 30
    description: {en: "Apricot jam, liqueur and soap", ko: "살구잼과 리큐어 가게"}
