id: bad-schandau
name: Bad Schandau
nameKo: 바트샨다우
localName: Bad Schandau
aliases: [작센 스위스, 바스타이, Saxon Switzerland, Bastei]
country: DE
area: central
lat: 50.9175
lng: 14.1547
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: cliffs
palette: sunrise
description:
  en: Sandstone towers rise from the forest of Saxon Switzerland. The Bastei bridge spans them high above the Elbe.
  ko: 숲 위로 사암 기둥이 솟은 작센 스위스의 거점이에요. 바스타이 다리에서 엘베강을 내려다봐요.
activities:
  - {en: Bastei Bridge, ko: 바스타이 다리}
  - {en: Königstein Fortress, ko: 쾨니히슈타인 요새}
  - {en: Rock hikes, ko: 바위산 하이킹}
nearby:
  - {name: Dresden, nameKo: 드레스덴, lat: 51.0504, lng: 13.7373, travelMinutes: 45}
  - {name: Pirna, nameKo: 피르나, lat: 50.9584, lng: 13.937, travelMinutes: 25}
passInfo:
  mainStation: Bad Schandau
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC reservations are optional within Germany; some international trains require one in summer.
    ko: 독일 안에서는 ICE와 IC 예약이 선택이에요. 일부 국제선은 여름에 예약이 필요해요.
connections:
  - id: berlin-prague-train
    mode: train
    operatorId: cd
    service: Railjet
    calls: {berlin: 0, dresden: 113, bad-schandau: 140, prague: 250}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
places:
  - id: bastei-bridge
    name: Bastei Bridge
    nameKo: 바스타이 다리
    kind: viewpoint
    lat: 50.96667
    lng: 14.06667
    visitMinutes: 180
    isExcursion: true
    description: {en: "Stone arches between rock towers", ko: "바위기둥 사이에 놓인 돌다리"}
  - id: konigstein-fortress
    name: Königstein Fortress
    nameKo: 쾨니히슈타인 요새
    kind: castle
    lat: 50.91906
    lng: 14.05813
    visitMinutes: 180
    description: {en: "A whole table mountain, walled", ko: "산 하나를 통째로 두른 요새"}
  - id: schrammsteine
    name: Schrammsteine
    nameKo: 슈람슈타이네
    kind: nature
    lat: 50.91417
    lng: 14.20333
    visitMinutes: 210
    description: {en: "Ladders lead up to a jagged ridge", ko: "사다리로 오르는 바위 능선"}
  - id: lilienstein
    name: Lilienstein
    nameKo: 릴리엔슈타인
    kind: nature
    lat: 50.93111
    lng: 14.08472
    visitMinutes: 150
    description: {en: "A flat summit inside a bend of the Elbe", ko: "엘베강이 휘감는 탁자 모양 산"}
  - id: gambrinus
    name: Gambrinus
    nameKo: 감브리누스
    kind: restaurant
    lat: 50.91776
    lng: 14.15216
    visitMinutes: 75
