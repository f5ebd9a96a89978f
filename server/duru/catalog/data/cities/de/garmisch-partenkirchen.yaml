id: garmisch-partenkirchen
name: Garmisch-Partenkirchen
nameKo: 가르미슈파르텐키르헨
localName: Garmisch-Partenkirchen
aliases: [가르미슈, 추크슈피체, Zugspitze]
country: DE
area: alps
lat: 47.4921
lng: 11.0958
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: noon
description:
  en: A cog railway climbs from here to Germany's highest peak. Below it lie the green Eibsee and a roaring gorge.
  ko: 독일 최고봉 추크슈피체로 오르는 톱니 열차가 출발해요. 산 아래엔 초록빛 아이프 호수가 있어요.
activities:
  - {en: Zugspitze, ko: 추크슈피체}
  - {en: Eibsee, ko: 아이프 호수}
  - {en: Partnach Gorge, ko: 파르트나흐 협곡}
nearby:
  - {name: Mittenwald, nameKo: 미텐발트, lat: 47.4423, lng: 11.2617, travelMinutes: 22}
  - {name: Oberammergau, nameKo: 오버아머가우, lat: 47.5979, lng: 11.0672, travelMinutes: 40}
passInfo:
  mainStation: Garmisch-Partenkirchen
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
places:
  - id: zugspitze
    name: Zugspitze
    nameKo: 추크슈피체
    kind: ride
    lat: 47.42122
    lng: 10.98631
    visitMinutes: 300
    isExcursion: true
    description: {en: "Germany's summit, at 2,962 m", ko: "해발 2,962m 독일 최고봉"}
  - id: eibsee
    name: Eibsee
    nameKo: 아이프 호수
    kind: nature
    lat: 47.45778
    lng: 10.97306
    visitMinutes: 150
    description: {en: "Green water and islets under the peak", ko: "최고봉 아래의 초록빛 호수"}
  - id: partnach-gorge
    name: Partnach Gorge
    nameKo: 파르트나흐 협곡
    kind: nature
    lat: 47.46281
    lng: 11.12413
    visitMinutes: 120
    description: {en: "A path blasted beside the torrent", ko: "급류 옆 바위를 뚫어 낸 길"}
  - id: olympic-ski-jump
    name: Olympic Ski Jump
    nameKo: 올림픽 스키 점프대
    localName: Große Olympiaschanze
    kind: landmark
    lat: 47.48139
    lng: 11.11778
    visitMinutes: 30
    description: {en: "The 1936 stadium and New Year's jump", ko: "1936년 동계 올림픽 경기장"}
  - id: gasthof-zum-rassen
    name: Gasthof zum Rassen
    nameKo: 가스트호프 춤 라센
    kind: restaurant
    lat: 47.49357
    lng: 11.1111
    visitMinutes: 75
    description: {en: "An old inn with a folk theatre", ko: "민속 극장이 딸린 옛 여관"}
  - id: kronner
    name: Krönner
    nameKo: 크뢰너
    kind: cafe
    lat: 47.49405
    lng: 11.09128
    visitMinutes: 45
    description: {en: "Cakes from a long-running confectioner", ko: "오래된 제과점의 케이크"}
  - id: ludwigstrasse
    name: Ludwigstraße
    nameKo: 루트비히 거리
    kind: shoppingStreet
    lat: 47.4944
    lng: 11.1105
    visitMinutes: 40
    description: {en: "Small shops behind frescoed fronts", ko: "벽화 건물의 작은 가게들"}
