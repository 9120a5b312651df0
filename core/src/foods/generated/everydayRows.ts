// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const EVERYDAY_ROWS: string = `f_apple|09003|c|Apple, raw|52 0.3 0.2 13.8|medium=180;small=150;large=220|fruit
f_banana|09040|c|Banana|89 1.1 0.3 22.8|medium=118;small=100;large=136|fruit
f_orange|09200|e|Orange|47 0.9 0.1 11.8|medium=130|fruit
f_pear|09252|e|Pear|57 0.4 0.1 15.2|medium=178|fruit
f_grapes|09132|e|Grapes|69 0.7 0.2 18.1|handful=80;grape=5|fruit
f_apple-juice|09016|e|Apple juice|46 0.1 0.1 11.3|glass=250|
f_orange-juice|09209|e|Orange juice|49 0.7 0.1 11.5|glass=250|
f_apple-pie|18301|e|Apple pie|237 1.9 11 34|slice=125|
f_white-bread|18069|e|White bread|266 8.9 3.3 49.4|slice=36|
f_toast|18070|e|Toast, white|290 9 4 54.5|slice=32|
f_butter|01001|e|Butter|717 0.9 81.1 0.1|thin spread=5|
f_cheddar|01009|e|Cheddar|404 22.9 33.3 3.1|slice=25|cheese
f_cheese-sandwich||e~|Cheese sandwich|350 13.2 20.1 29.1|sandwich=127|
f_milk|01077|e|Milk, whole|61 3.2 3.3 4.8|glass=250|
f_tea|14355|e|Tea, black|1 0 0 0.3|mug=250;large mug=350|
f_coffee|14209|e|Coffee, black|1 0.1 0 0|mug=250;large mug=350|
f_water|14411|e|Water|0 0 0 0|glass=250|
f_cola|14148|e|Cola|42 0 0.3 10.4|can=330|coke
f_rice|20045|e|Rice, white, cooked|130 2.7 0.3 28.2|serving=180|
f_boiled-egg|01129|e|Egg, boiled|155 12.6 10.6 1.1|egg=50|
f_chips|21138|e|Chips (French fries)|312 3.4 14.7 41.4|serving=150|
f_pizza|21299|e|Pizza, cheese and tomato|266 11.4 9.7 33.3|slice=107|
f_porridge|08121|e|Porridge, made with water|71 2.5 1.5 12|bowl=250|oatmeal`;
