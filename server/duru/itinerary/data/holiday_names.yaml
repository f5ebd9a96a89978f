# Korean names of public holidays, by their English name in the `holidays` package.
korean_substitute_suffix: 대체 휴일
korean_names:
  1st Octave: 성탄절 다음 날
  All Saints' Day: 모든 성인 대축일
  All Souls' Day: 위령의 날
  Andalusia Day: 안달루시아의 날
  Armistice Day: 종전 기념일
  Ascension Day: 예수 승천일
  Assumption Day: 성모 승천일
  Assumption Of Mary Day: 성모 승천일
  Assumption of Mary Day: 성모 승천일
  Augsburg Peace Festival: 아우크스부르크 평화 축제
  August Bank Holiday: 8월 뱅크 홀리데이
  Battle of the Boyne: 보인 전투 기념일
  Boxing Day: 박싱 데이
  Carnival: 카니발
  Castile and León Day: 카스티야이레온의 날
  Castilla-La Mancha Day: 카스티야라만차의 날
  Catholic Christmas Day: 성탄절
  Catholic Easter Monday: 부활절 월요일
  Catholic Easter Sunday: 부활절
  Catholic Easter: 부활절
  Children's Day: 어린이날
  Christmas Day: 성탄절
  Christmas Eve: 크리스마스이브
  Commerce Day: 상인의 날
  Constitution Day: 헌법 기념일
  Corpus Christi: 성체 축일
  Corpus Domini: 성체 축일
  Day After Christmas: 성탄절 다음 날
  Day of Portugal, Camões, and the Portuguese Communities: 포르투갈의 날
  Day of the Balearic Islands: 발레아레스 제도의 날
  Day of the Canary Islands: 카나리아 제도의 날
  Dormition of the Mother of God: 성모 안식일
  Easter Monday: 부활절 월요일
  Easter Sunday: 부활절
  Easter: 부활절
  Eid al-Adha (estimated): 이드 알아드하 예상일
  Eid al-Adha: 이드 알아드하
  Eid al-Fitr (estimated): 이드 알피트르 예상일
  Eid al-Fitr: 이드 알피트르
  Epiphany: 주현절
  Europe Day: 유럽의 날
  Father's Day: 아버지의 날
  First Day of Summer: 여름 첫날
  Freedom Day: 자유의 날
  Galician National Day: 갈리시아의 날
  Genevan Fast: 제네바 금식일
  German Unity Day: 독일 통일의 날
  Good Friday: 성금요일
  Greek Independence Day: 그리스 독립 기념일
  Green Monday: 정결한 월요일
  Holy Saturday: 성토요일
  Immaculate Conception: 성모 무염시태 축일
  Independence Day: 독립 기념일
  Independent Czech State Restoration Day: 체코 독립 회복 기념일
  Independent Czechoslovak State Day: 체코슬로바키아 독립 기념일
  International Labor Day: 노동절
  International Workers' Day: 노동절
  Jan Hus Day: 얀 후스의 날
  June Bank Holiday: 6월 뱅크 홀리데이
  King's Day: 국왕의 날
  Labor Day: 노동절
  Labor and Solidarity Day: 노동절
  Late Summer Bank Holiday: 여름 뱅크 홀리데이
  Liberation Day: 해방 기념일
  Madrid Day: 마드리드의 날
  Maundy Thursday: 성목요일
  May Bank Holiday: 5월 뱅크 홀리데이
  May Day: 노동절
  Midsummer Day: 하지 축제
  Midsummer Eve: 하지 축제 전날
  Mother's Day: 어머니의 날
  National Day of Catalonia: 카탈루냐의 날
  National Day of the Third of May: 헌법 기념일
  National Day: 국경일
  National Independence Day: 독립 기념일
  National Unity Day: 국민 통합의 날
  New Year Holiday: 새해 연휴
  New Year's Day: 새해 첫날
  New Year's Eve: 새해 전날
  October Bank Holiday: 10월 뱅크 홀리데이
  Ohi Day: 오히 데이
  Orthodox Christmas Day: 정교회 성탄절
  Orthodox Easter Sunday: 정교회 부활절
  Orthodox Easter: 정교회 부활절
  Orthodox Good Friday: 정교회 성금요일
  Our Lady of Health: 살루테 성모 축일
  Our Lady of Mercy: 메르세 축일
  Pentecost Monday: 성령 강림절 월요일
  Pentecost: 성령 강림절
  Prayer Monday: 기도의 월요일
  Reformation Day: 종교 개혁 기념일
  Remembrance Day: 추모의 날
  Repentance and Prayer Day: 회개와 기도의 날
  Republic Day: 공화국 기념일
  Restoration Day: 독립 회복 기념일
  Restoration of Independence Day: 독립 회복 기념일
  Saint Ambrose's Day: 성 암브로시오 축일
  Saint Andrew's Day: 성 안드레아 축일
  Saint Anthony's Day: 성 안토니오 축일
  Saint Berchtold's Day: 성 베르히톨트의 날
  Saint Francis of Assisi, Patron Saint of Italy: 성 프란치스코 축일
  Saint George's Day: 성 조지의 날
  Saint James' Day: 성 야고보 축일
  Saint Januarius's Day: 성 젠나로 축일
  Saint John the Baptist: 성 요한 축일
  Saint John's Day: 성 요한 축일
  Saint Joseph's Day: 성 요셉 축일
  Saint Mark's Day: 성 마르코 축일
  Saint Patrick's Day: 성 패트릭의 날
  Saint Stephen's Day: 성 스테파노 축일
  Saints Cyril and Methodius Day: 성 키릴과 메토디우스 축일
  Saints Peter and Paul's Day: 성 베드로와 바오로 축일
  Saints Peter and Paul: 성 베드로와 바오로 축일
  Second Day of Christmas: 성탄절 다음 날
  Spring Bank Holiday: 봄 뱅크 홀리데이
  State Foundation Day: 건국 기념일
  Statehood Day: 건국 기념일
  Struggle for Freedom and Democracy Day and International Students' Day: 자유와 민주주의 투쟁 기념일
  Summer Bank Holiday: 여름 뱅크 홀리데이
  Valencian Community Day: 발렌시아의 날
  Victory Day: 전승 기념일
  Women's Day: 여성의 날
  Worker's Day: 노동절
  Workers' Day: 노동절
  World Children's Day: 어린이날
